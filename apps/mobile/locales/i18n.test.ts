import { i18n } from './i18n';

test('counts days in all four Slovak forms', () => {
  const days = [0, 1, 3, 5, 1.5].map((count) => i18n.t('days', { count }));
  expect(days).toEqual(['0 dní', '1 deň', '3 dni', '5 dní', '1,5 dňa']);
});
