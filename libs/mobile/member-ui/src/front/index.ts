export * from './formatHours';
export * from './FrontBar';
export * from './MemberFrontStatistics';
export * from './useMembersById';
export * from './useSwitchFront';
