import type { MemberInput } from '@covey/domain';
import type { Control } from 'react-hook-form';

export interface MemberFormFieldProps {
  control: Control<MemberInput>;
}
