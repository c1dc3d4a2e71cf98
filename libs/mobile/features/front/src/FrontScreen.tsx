import { useAppNavigation, useLiveQuery, useToday } from '@covey/mobile/core';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  SegmentedControl,
  useOpenSheet,
} from '@covey/mobile/ui';
import { getLastSwitchAt } from '@covey/storage';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Patterns } from './patterns/Patterns';
import { SwitchSheet } from './switch/SwitchSheet';
import { OpenSessionsSection } from './timeline/OpenSessionsSection';
import { PastDateNotice } from './timeline/PastDateNotice';
import { Timeline } from './timeline/Timeline';
import { usePastDatePicker } from './usePastDatePicker';

const VIEW_OPTIONS = [
  { value: 'timeline', label: 'Timeline' },
  { value: 'patterns', label: 'Patterns' },
] as const;

export function FrontScreen(): React.JSX.Element {
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const today = useToday();
  const pickPastDate = usePastDatePicker();
  const [view, setView] = useState<'timeline' | 'patterns'>('timeline');
  const [lastDate, setLastDate] = useState<string>();
  const hasSessions = useLiveQuery(getLastSwitchAt) !== null;

  const openSwitchSheet = (): Promise<void> => openSheet(<SwitchSheet />);
  const pickLastDate = async (): Promise<void> => {
    const date = await pickPastDate('Go to a date', lastDate ?? today);
    if (date === null) return;
    setLastDate(date < today ? date : undefined);
    setView('timeline');
  };
  const timelineHeader =
    lastDate === undefined ? (
      <OpenSessionsSection />
    ) : (
      <PastDateNotice date={lastDate} onReturn={() => setLastDate(undefined)} />
    );

  return (
    <Screen
      title="Front"
      titleActions={
        <>
          {hasSessions && (
            <IconButton icon={CalendarDays} label="Go to a date" onPress={pickLastDate} />
          )}
          <IconButton
            icon={Plus}
            label="Add a past session"
            onPress={() => navigation.navigate('FrontSessionForm')}
          />
        </>
      }
      toolbar={
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      }
      footer={
        view === 'timeline' &&
        hasSessions && <Button label="Switch" icon={ArrowLeftRight} onPress={openSwitchSheet} />
      }
    >
      {view === 'timeline' && hasSessions && (
        <Timeline header={timelineHeader} lastDate={lastDate} />
      )}
      {view === 'timeline' && !hasSessions && (
        <EmptyState
          icon={ArrowLeftRight}
          sideIcons={[Clock, ChartColumn]}
          title="Record your first switch"
          message="Say who’s here now, and your timeline starts from there."
          action={{ label: 'Choose who’s fronting', onPress: openSwitchSheet }}
        />
      )}
      {view === 'patterns' && <Patterns />}
    </Screen>
  );
}
