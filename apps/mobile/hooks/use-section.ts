import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

/** The sub-tab named by `?section=`, or else the first, and the way to choose another. */
export function useSection<Section extends string>(
  sections: readonly Section[],
): [Section, (section: Section) => void] {
  const params = useLocalSearchParams<{ section?: string }>();
  const named = sections.find((name) => name === params.section) ?? (sections[0] as Section);
  // Changing the address redraws every navigator, so it follows the choice instead of carrying it.
  const [choice, setChoice] = useState({ named, section: named });
  if (choice.named !== named) setChoice({ named, section: named });
  useEffect(() => {
    if (choice.section !== choice.named) router.setParams({ section: choice.section });
  }, [choice]);
  return [choice.section, (section) => setChoice({ named, section })];
}
