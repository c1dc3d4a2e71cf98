import { useSheetResult } from '@covey/mobile/ui';
import {
  MultipleMembersSheet,
  SingleMemberSheet,
  type MultipleMembersRequest,
  type SingleMemberRequest,
} from './MemberPickerSheets';

/** Both functions resolve to ids, or to null if the sheet is dismissed. */
interface MemberPicker {
  pickMember: (request: SingleMemberRequest) => Promise<string | null>;
  pickMembers: (request: MultipleMembersRequest) => Promise<string[] | null>;
}

export function useMemberPicker(): MemberPicker {
  const requestResult = useSheetResult();

  return {
    pickMember: (request) =>
      requestResult<string | null>((onSelect) => (
        <SingleMemberSheet {...request} onSelect={onSelect} />
      )),
    pickMembers: (request) =>
      requestResult<string[]>((onSelect) => (
        <MultipleMembersSheet {...request} onSelect={onSelect} />
      )),
  };
}
