import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/layout';
import { Screen, ScreenScroll } from '@/components/Screen';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { ruleBelow, space, themedStyles } from '@/theme';
import collected from './notices.json';
import type { Notices } from './types';

const { notices, paragraphs }: Notices = collected;

function NoticeRow({ names, licence, body }: Notices['notices'][number]) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={styles.ruled}>
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.row}>
        <Column fill>
          <Text variant="control">{names.join(', ')}</Text>
          <Text variant="detail" color="muted">
            {licence}
          </Text>
        </Column>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Tappable>
      {isOpen && (
        <Column gap="sm" style={styles.body}>
          {body.map((paragraph, index) => (
            <Text key={index} variant="detail" color="muted">
              {paragraphs[paragraph]}
            </Text>
          ))}
        </Column>
      )}
    </View>
  );
}

export function NoticesScreen() {
  return (
    <Screen title="Open-source notices">
      <ScreenScroll>
        <Text color="muted">
          Tallyslip is built on the work of others, with thanks. Tap a name to read its licence.
        </Text>
        <View>
          {notices.map((notice, index) => (
            <NoticeRow key={index} {...notice} />
          ))}
        </View>
      </ScreenScroll>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  ruled: ruleBelow(colors.hairline),
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  body: { paddingBottom: space.lg },
}));
