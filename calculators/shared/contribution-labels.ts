import type { ProvinceCode } from '@/constants/provinces';
import { returnMessages, termNames } from '@/locales/calculators/annual-return';

export function getContributionLabels(province: ProvinceCode) {
  const plan = province === 'QC' ? returnMessages.qpp : returnMessages.cpp;
  return {
    /** "CPP" or "QPP". */
    plan,
    cpp: returnMessages.planContributions({ plan }),
    ei: termNames.eiPremiums,
    qpip: termNames.qpipPremiums,
    /** "CPP and EI" or "QPP, EI and QPIP". */
    all: province === 'QC' ? returnMessages.allQuebecContributions : returnMessages.allContributions,
  };
}
