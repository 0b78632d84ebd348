import { defineMessages } from '@/locales/message';

export const messages = defineMessages('employerPayroll', {
  salary: { en: 'Yearly salary', fr: 'Salaire annuel' },
  otherPayroll: { en: 'Yearly pay of your other employees', fr: 'Masse salariale des autres employés' },
  otherPayrollHelp: {
    en: 'Your total payroll sets the province’s payroll tax.',
    fr: 'Le total des salaires de l’année détermine l’impôt provincial sur la masse salariale.',
  },
  workersCompensation: { en: 'Workers’ compensation', fr: 'Assurance accidents du travail' },
  workersCompensationHelp: {
    en: 'Each employer has its own rate. If the salary is above your board’s ceiling, enter the yearly premium in dollars.',
    fr: 'Chaque employeur a son taux. Si le salaire dépasse le maximum assurable, entrez la prime annuelle en dollars.',
  },
  benefits: { en: 'Benefits', fr: 'Avantages sociaux' },
  benefitsHelp: {
    en: 'The yearly cost of benefits that aren’t taxable.',
    fr: 'Le coût annuel des avantages non imposables.',
  },
  payDate: { en: 'Pay date', fr: 'Date de la paie' },
  isEiExempt: { en: 'Exempt from EI', fr: 'Exemption de l’AE' },
  isEiExemptHelp: {
    en: 'Such as an owner who controls the company.',
    fr: 'Par exemple, l’actionnaire qui contrôle la société.',
  },
  isPrimarySector: { en: 'Primary or manufacturing sector', fr: 'Secteur primaire ou manufacturier' },
  yearlyCost: { en: 'Yearly cost', fr: 'Coût annuel' },
  summary: {
    en: 'You pay %{amount} on top of the salary, or %{share} more.',
    fr: 'Vous payez %{amount} en plus du salaire, soit %{share} de plus.',
  },
  netPay: { en: 'Net pay', fr: 'Paie nette' },
  remittancePerPay: { en: 'To remit per pay', fr: 'À verser par paie' },
  yearSection: { en: 'Employer’s cost for the year', fr: 'Coût annuel de l’employeur' },
  payrollTax: { en: 'Provincial payroll tax', fr: 'Impôt provincial sur la masse salariale' },
  healthFund: { en: 'Health services fund', fr: 'Fonds des services de santé' },
  labourStandards: { en: 'Labour standards', fr: 'Normes du travail' },
  territorialPayrollTax: { en: 'Territorial payroll tax', fr: 'Impôt territorial sur le salaire' },
  withoutEmployee: { en: 'Owed without this employee', fr: 'Dû sans cet employé' },
  bothShares: { en: 'Employee and employer', fr: 'Employé et employeur' },
  cra: { en: 'To the CRA, per pay', fr: 'À l’ARC, par paie' },
  revenuQuebec: { en: 'To Revenu Québec, per pay', fr: 'À Revenu Québec, par paie' },
  territory: { en: 'To the territory, per pay', fr: 'Au territoire, par paie' },
  chequeLink: { en: 'See the employee’s cheque', fr: 'Voir la paie de l’employé' },
  chequeAssumption: {
    en: 'The salary includes vacation pay. Amounts per pay use the basic personal amounts and hold until a yearly maximum is reached.',
    fr: 'Le salaire comprend l’indemnité de vacances. Les montants par paie reposent sur les montants personnels de base et valent jusqu’à l’atteinte d’un maximum annuel.',
  },
  payrollTaxAssumption: {
    en: 'Any provincial payroll tax is what this salary adds for a private employer with no associated companies. It is paid separately.',
    fr: 'L’impôt provincial sur la masse salariale, s’il y a lieu, est celui qu’ajoute ce salaire pour un employeur privé sans société associée. Il se paie à part.',
  },
  quebecAssumption: {
    en: 'Labour standards are paid once a year. The training levy, the public-sector rate and the farming, forestry and fishing holiday are left out.',
    fr: 'La cotisation aux normes du travail se paie une fois l’an. La cotisation pour la formation, le taux du secteur public et le congé de cotisation pour l’agriculture, la forêt et la pêche sont exclus.',
  },
});
