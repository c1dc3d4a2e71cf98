export * from './appendDuration';
export * from './formatHours';
export * from './FrontBar';
export * from './MemberChipGroup';
export * from './MemberFrontStatistics';
export * from './MemberHeading';
export * from './useSwitchFront';
