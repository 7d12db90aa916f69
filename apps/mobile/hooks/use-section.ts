import { router, useLocalSearchParams } from 'expo-router';

/** The sub-tab named by `?section=`, or else the first, and the way to choose another. */
export function useSection<Section extends string>(
  sections: readonly Section[],
): [Section, (section: Section) => void] {
  const { section } = useLocalSearchParams<{ section?: string }>();
  return [
    sections.find((name) => name === section) ?? (sections[0] as Section),
    (next) => router.setParams({ section: next }),
  ];
}
