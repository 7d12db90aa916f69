import { ResultHistory } from '@/components/calculator/result-history';

export default function ResultHistoryRoute() {
  return <ResultHistory />;
}
