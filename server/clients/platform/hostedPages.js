/**
 * Returns `{ url, fields }`: the form that a device posts to open one of the Ministry's own pages.
 *
 * @param {'generalCarrierRegBlank' | 'carrierLinkBlank' | 'carrierBankAccBlank'} pageName
 */
export function buildHostedPage(config, pageName, fields) {
  return {
    url: `${config.platformApiUrl}/PB2CAPIVAN/APIService/${pageName}`,
    fields: { appID: config.platformAppId, ...fields },
  };
}
