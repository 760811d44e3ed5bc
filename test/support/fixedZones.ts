/** A ZoneLookup that gives one zone everywhere, or with null is unreachable. */
export function fixedZones(tzOffsetAstro) {
  const clock =
    tzOffsetAstro === null
      ? null
      : { tzOffsetAstro, dst: false, tzCorrectionSeconds: 0, dstCorrectionSeconds: 0 };
  const proposal = clock && {
    timezoneId: 'Test/Fixed',
    clocks: [clock],
    question: null,
    skipped: false,
    doubts: [],
  };
  return {
    clockAt: () => clock,
    proposalFor: () => proposal,
    offsetFor: () => proposal && { proposals: [proposal], remoteKm: null },
  };
}
