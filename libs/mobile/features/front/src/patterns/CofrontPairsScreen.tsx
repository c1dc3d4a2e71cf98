import { clipSpans, listCofrontPairs, mergeMemberSpans } from '@covey/domain';
import { useLiveQuery, useNow, type ScreenProps } from '@covey/mobile/core';
import { listFrontSpans } from '@covey/storage';
import { CofrontPairRow } from './CofrontPairRow';
import { RangeListScreen } from './RangeListScreen';

export function CofrontPairsScreen({ route }: ScreenProps<'CofrontPairs'>): React.JSX.Element {
  const { range } = route.params;
  const now = useNow();
  const spans = useLiveQuery(listFrontSpans, range);
  const pairs = listCofrontPairs(mergeMemberSpans(clipSpans(spans, range, now)));

  return (
    <RangeListScreen
      title="Out together"
      range={range}
      items={pairs.map((pair) => ({ ...pair, id: pair.memberIds.join() }))}
      renderRow={(pair) => <CofrontPairRow pair={pair} />}
    />
  );
}
