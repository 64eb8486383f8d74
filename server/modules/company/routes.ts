import { getUtcOffsetMinutes } from '@/domain/company/businessDay';
import { companyEndpoints } from '@/domain/company/endpoints';
import type { Company, CompanyReply, UpdateCompany } from '@/domain/company/schemas';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';
import { requireRecentSignIn } from '@/server/modules/auth/reauthentication';

import { getCompany, listCarriers } from './queries';
import { createCarrier, updateCarrier, updateCompany } from './service';
import { getCompanyOptions, getSetupProgress } from './setupQueries';

function addUtcOffset(company: Company): CompanyReply {
  return { ...company, utcOffsetMinutes: getUtcOffsetMinutes(Date.now(), company.timeZone) };
}

export const companyRoutes = [
  defineRoute(companyEndpoints.getCompany, ({ db }) => getCompany(db).then(addUtcOffset)),
  requireRecentSignIn(
    defineCommand(companyEndpoints.updateCompany, (tx, { body }) =>
      updateCompany(tx, body).then(addUtcOffset),
    ),
    ({ body }: { body: Partial<UpdateCompany> }) => body.isCodeRequired === false,
  ),
  defineRoute(companyEndpoints.getCompanyOptions, ({ db }) => getCompanyOptions(db)),
  defineRoute(companyEndpoints.getSetupProgress, ({ db }) => getSetupProgress(db)),
  defineRoute(companyEndpoints.listCarriers, ({ db }, { query }) => listCarriers(db, query)),
  defineCommand(companyEndpoints.createCarrier, (tx, { body }) => createCarrier(tx, body)),
  defineCommand(companyEndpoints.updateCarrier, (tx, { params, body }) => updateCarrier(tx, params.id, body)),
];
