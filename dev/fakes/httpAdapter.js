import { AxiosError, getAdapter } from 'axios';

/**
 * Wraps an axios adapter so that airplane mode blocks it. A request that is in flight when airplane
 * mode starts reaches the server and loses its response.
 */
export function createFakeHttpAdapter(deviceState, baseAdapter = ['xhr', 'http']) {
  function assertOnline(config) {
    if (deviceState.getValues().isAirplaneMode) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
    }
  }

  async function sendRequest(config) {
    assertOnline(config);
    const response = await getAdapter(baseAdapter, config)(config);
    assertOnline(config);
    return response;
  }

  return { service: sendRequest };
}
