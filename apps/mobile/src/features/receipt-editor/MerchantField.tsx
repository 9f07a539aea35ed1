import { attempt, setMerchant, validMerchant } from '@tallyslip/core';
import { TextInput, useWindowDimensions } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { FieldError } from '@/components/TextField';
import { themedStyles, TOUCH_TARGET, typeScale, useColors } from '@/theme';
import type { Scoped } from './receipt-scope';
import { useLiveField } from './use-live-field';

const errorIn = (text: string) => attempt(() => validMerchant(text)).error;

/** The editor's title is the merchant, typed in place, which leaves more room for the lines. */
export function MerchantField({ scope: { receipt, change } }: Scoped) {
  const styles = useStyles();
  // A full-size target that takes no more room than a plain title.
  const overhang = Math.max(0, TOUCH_TARGET - lineHeight * useWindowDimensions().fontScale) / 2;
  const { error, ...field } = useLiveField({
    stored: receipt.merchant,
    errorIn,
    save: (text, undoGroup) => errorIn(text) ?? change(setMerchant(text), undoGroup),
  });
  return (
    <>
      <Row style={{ marginVertical: -overhang }}>
        <Icon name="edit-2" size={14} />
        <TextInput
          aria-label="Merchant"
          placeholder="Merchant"
          placeholderTextColor={useColors().muted}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="done"
          maxFontSizeMultiplier={2}
          style={styles.input}
          {...field}
        />
      </Row>
      <FieldError message={error} />
    </>
  );
}

const { lineHeight, ...headingFont } = typeScale.heading;

const useStyles = themedStyles((colors) => ({
  input: {
    ...headingFont,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
