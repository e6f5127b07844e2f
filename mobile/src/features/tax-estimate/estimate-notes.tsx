import { getFederalFigures } from '@ebbwise/core';

import { Footnote } from '../../components';

function describeFigures(year: number): string {
  const figures = getFederalFigures(year);
  const name = `${figures.isProvisional ? 'provisional ' : ''}US federal figures for ${figures.year}`;
  return figures.year === year
    ? `It uses the ${name}.`
    : `Ebbwise has no tax figures for ${year}, so it uses the ${name}.`;
}

export function EstimateNotes({ year }: { year: number }) {
  return (
    <>
      <Footnote>
        This is an estimate, not tax advice. {describeFigures(year)} Your rate
        changes only when you change it.
      </Footnote>
      <Footnote>
        It leaves out credits (such as for children), itemized deductions,
        investment income, the deductions for tips and for age 65 and over, city
        tax, and your state’s own brackets.
      </Footnote>
    </>
  );
}
