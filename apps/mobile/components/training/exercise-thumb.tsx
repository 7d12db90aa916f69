import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { radius, sizes } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export function ExerciseThumb({ url }: { url: string | null | undefined }) {
  return (
    <View style={[styles.thumb, { backgroundColor: useColors().primaryTint }]}>
      <Icon name="barbell-outline" tone="primary" />
      {url ? <Picture url={url} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});
