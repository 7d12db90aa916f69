import { blocksOf } from '@coaching/core/content/article-text';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { MarkedLine } from './marked-line';

export function ArticleText({ body }: { body: string }) {
  if (!body) return null;
  return (
    <Stack style={styles.text}>
      {blocksOf(body).map(({ kind, text }, index) => {
        if (kind === 'point')
          return (
            <MarkedLine key={index} text={text} mark={<Icon name="ellipse" size={8} tone="primary" />} />
          );
        return kind === 'heading' ? (
          <Text key={index} variant="heading" style={styles.heading}>
            {text}
          </Text>
        ) : (
          <Text key={index} tone="secondary" selectable>
            {text}
          </Text>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({ text: { gap: 12 }, heading: { marginTop: spacing.sm } });
