import { z } from 'zod';
import { PORTAL_URL } from '../../domain/carrier/mobileBarcode.js';

const PAGE_PATHS = {
  register: 'generalCarrierRegBlank',
  link: 'carrierLinkBlank',
  prizeAccount: 'carrierBankAccBlank',
};

export default async function registerMinistryPageRoutes(app) {
  const { platformApiUrl, platformAppId } = app.config;

  app.get(
    '/ministry-pages/:name',
    {
      schema: {
        summary: "Get the form that opens one of the Ministry's pages; with null fields, the URL opens by GET",
        params: z.object({ name: z.enum(Object.keys(PAGE_PATHS)) }),
        response: { 200: z.object({ url: z.string(), fields: z.record(z.string(), z.string()).nullable() }) },
      },
    },
    async ({ userId, params }) => {
      // The public portal offers the same tasks behind its own sign-in, and needs no AppID.
      if (!platformAppId) return { url: PORTAL_URL, fields: null };
      const url = `${platformApiUrl}/PB2CAPIVAN/APIService/${PAGE_PATHS[params.name]}`;
      return { url, fields: { appID: platformAppId, uuid: userId } };
    },
  );
}
