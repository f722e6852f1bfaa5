import account from './account.json' with { type: 'json' };
import analysis from './analysis.json' with { type: 'json' };
import barcode from './barcode.json' with { type: 'json' };
import bills from './bills.json' with { type: 'json' };
import cards from './cards.json' with { type: 'json' };
import carriers from './carriers.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import invoiceExport from './export.json' with { type: 'json' };
import fileImport from './fileImport.json' with { type: 'json' };
import footprint from './footprint.json' with { type: 'json' };
import invoice from './invoice.json' with { type: 'json' };
import loveCodes from './loveCodes.json' with { type: 'json' };
import manualEntry from './manualEntry.json' with { type: 'json' };
import me from './me.json' with { type: 'json' };
import notifications from './notifications.json' with { type: 'json' };
import passbook from './passbook.json' with { type: 'json' };
import pet from './pet.json' with { type: 'json' };
import prizeAccount from './prizeAccount.json' with { type: 'json' };
import prizes from './prizes.json' with { type: 'json' };
import rewards from './rewards.json' with { type: 'json' };
import scan from './scan.json' with { type: 'json' };
import shop from './shop.json' with { type: 'json' };
import sync from './sync.json' with { type: 'json' };
import widgets from './widgets.json' with { type: 'json' };

export const namespaces = {
  account,
  analysis,
  barcode,
  bills,
  cards,
  carriers,
  common,
  export: invoiceExport,
  fileImport,
  footprint,
  invoice,
  loveCodes,
  manualEntry,
  me,
  notifications,
  passbook,
  pet,
  prizeAccount,
  prizes,
  rewards,
  scan,
  shop,
  sync,
  widgets,
};
