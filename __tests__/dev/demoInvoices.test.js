import { buildDemoInvoices } from '../../dev/demo/invoices.js';
import { buildSampleDraw } from '../../dev/demo/sampleDraws.js';
import { getClaim } from '../../domain/claims.js';
import { checkPrize } from '../../domain/prizes.js';

test.each(['2027-01-09', '2027-01-25', '2027-01-26', '2027-07-01', '2028-02-29'])(
  'the demo year that ends on %s has exactly the four planned wins',
  (today) => {
    const wins = buildDemoInvoices(today).flatMap((invoice) => {
      const draw = buildSampleDraw(invoice.periodId);
      const { prizeTier } = checkPrize(invoice, draw, today);
      return prizeTier ? [`${prizeTier} ${getClaim(invoice, draw, today).status}`] : [];
    });

    expect(wins.sort()).toEqual(['fifth unclaimed', 'sixth claimed', 'sixth expired', 'sixth unclaimed']);
  },
);
