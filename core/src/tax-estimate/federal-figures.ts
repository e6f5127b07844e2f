import type { FilingStatus } from './tax-profile';

/** Whole dollars, as the IRS and the SSA publish them. */
type Dollars = number;

export interface StatusFigures {
  /** The upper limit of each rate in BRACKET_RATES. The last rate has none. */
  bracketLimits: readonly Dollars[];
  standardDeduction: Dollars;
  /** The range of taxable income over which the QBI deduction falls to 0. */
  qbiPhaseOut: { start: Dollars; width: Dollars };
}

interface FederalFigures {
  year: number;
  /** True until the figures have been checked against the official notices. */
  isProvisional: boolean;
  socialSecurityWageBase: Dollars;
  qbiMinimum: { deduction: Dollars; requiredIncome: Dollars };
  statuses: Record<FilingStatus, StatusFigures>;
}

export const BRACKET_RATES = [0.1, 0.12, 0.22, 0.24, 0.32, 0.35, 0.37];

const FEDERAL_FIGURES: FederalFigures[] = [
  {
    year: 2025,
    isProvisional: false,
    socialSecurityWageBase: 176_100,
    qbiMinimum: { deduction: 0, requiredIncome: 0 },
    statuses: {
      single: {
        bracketLimits: [11_925, 48_475, 103_350, 197_300, 250_525, 626_350],
        standardDeduction: 15_750,
        qbiPhaseOut: { start: 197_300, width: 50_000 },
      },
      married_joint: {
        bracketLimits: [23_850, 96_950, 206_700, 394_600, 501_050, 751_600],
        standardDeduction: 31_500,
        qbiPhaseOut: { start: 394_600, width: 100_000 },
      },
      married_separate: {
        bracketLimits: [11_925, 48_475, 103_350, 197_300, 250_525, 375_800],
        standardDeduction: 15_750,
        qbiPhaseOut: { start: 197_300, width: 50_000 },
      },
      head_of_household: {
        bracketLimits: [17_000, 64_850, 103_350, 197_300, 250_500, 626_350],
        standardDeduction: 23_625,
        qbiPhaseOut: { start: 197_300, width: 50_000 },
      },
    },
  },
  {
    year: 2026,
    isProvisional: false,
    socialSecurityWageBase: 184_500,
    qbiMinimum: { deduction: 400, requiredIncome: 1_000 },
    statuses: {
      single: {
        bracketLimits: [12_400, 50_400, 105_700, 201_775, 256_225, 640_600],
        standardDeduction: 16_100,
        qbiPhaseOut: { start: 201_750, width: 75_000 },
      },
      married_joint: {
        bracketLimits: [24_800, 100_800, 211_400, 403_550, 512_450, 768_700],
        standardDeduction: 32_200,
        qbiPhaseOut: { start: 403_500, width: 150_000 },
      },
      married_separate: {
        bracketLimits: [12_400, 50_400, 105_700, 201_775, 256_225, 384_350],
        standardDeduction: 16_100,
        qbiPhaseOut: { start: 201_775, width: 75_000 },
      },
      head_of_household: {
        bracketLimits: [17_700, 67_450, 105_700, 201_750, 256_200, 640_600],
        standardDeduction: 24_150,
        qbiPhaseOut: { start: 201_750, width: 75_000 },
      },
    },
  },
  {
    year: 2027,
    isProvisional: true,
    socialSecurityWageBase: 192_300,
    qbiMinimum: { deduction: 415, requiredIncome: 1_030 },
    statuses: {
      single: {
        bracketLimits: [12_800, 52_025, 109_125, 208_325, 264_550, 661_375],
        standardDeduction: 16_600,
        qbiPhaseOut: { start: 208_300, width: 75_000 },
      },
      married_joint: {
        bracketLimits: [25_600, 104_050, 218_250, 416_650, 529_100, 793_650],
        standardDeduction: 33_200,
        qbiPhaseOut: { start: 416_600, width: 150_000 },
      },
      married_separate: {
        bracketLimits: [12_800, 52_025, 109_125, 208_325, 264_550, 396_825],
        standardDeduction: 16_600,
        qbiPhaseOut: { start: 208_325, width: 75_000 },
      },
      head_of_household: {
        bracketLimits: [18_250, 69_650, 109_100, 208_300, 264_550, 661_350],
        standardDeduction: 24_925,
        qbiPhaseOut: { start: 208_300, width: 75_000 },
      },
    },
  },
];

/** Returns the figures of `year`, or those of the nearest year that has any. */
export function getFederalFigures(year: number): FederalFigures {
  const getDistance = (figures: FederalFigures) =>
    Math.abs(figures.year - year);
  return FEDERAL_FIGURES.reduce((nearest, figures) =>
    getDistance(figures) < getDistance(nearest) ? figures : nearest,
  );
}
