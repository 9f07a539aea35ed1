import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  /** Sits at the end of the label's line. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** A small-capital label over a hairline list. */
export function Section({ label, accessory, children }: Props) {
  return (
    <View>
      <Row spread wrap style={{ minHeight: 28, rowGap: 0 }}>
        <Text variant="overline" color="muted" heading={2}>
          {label}
        </Text>
        {accessory}
      </Row>
      {children}
    </View>
  );
}
