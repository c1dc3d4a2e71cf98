import type { CustomFieldType } from '@covey/domain';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Type from 'lucide-react-native/icons/type';

export const CUSTOM_FIELD_TYPE_APPEARANCES: Record<
  CustomFieldType,
  { label: string; icon: LucideIcon }
> = {
  text: { label: 'Text', icon: Type },
  number: { label: 'Number', icon: Hash },
  date: { label: 'Date', icon: Calendar },
  toggle: { label: 'Yes or no', icon: ToggleRight },
};
