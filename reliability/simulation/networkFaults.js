import { AxiosError } from 'axios';
import { sendHttpRequest } from '../devices/httpTransport.js';

const PAGE_SIZES = [1, 5, 20, 2000];

function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
}

/** The connection between the devices and the server. It is unreliable until stopFaults is called. */
export function createNetwork({ apiUrl, random }) {
  const delayedRequests = [];
  let hasFaults = true;

  function deliverRequest(config) {
    const pageSize = hasFaults ? random.pickOne(PAGE_SIZES) : undefined;
    return sendHttpRequest(config, { apiUrl, pageSize });
  }

  async function deliverWithoutResponse(config) {
    await Promise.allSettled([deliverRequest(config)]);
  }

  async function loseRequest(config) {
    throw createNetworkError(config);
  }

  async function loseResponse(config) {
    await deliverWithoutResponse(config);
    throw createNetworkError(config);
  }

  async function repeatRequest(config) {
    await deliverWithoutResponse(config);
    return deliverRequest(config);
  }

  /** The request arrives after the device has given up on it, possibly after its retry. */
  async function delayRequest(config) {
    delayedRequests.push(config);
    throw createNetworkError(config);
  }

  const weightedHandlers = [
    [30, deliverRequest],
    [1, loseRequest],
    [2, loseResponse],
    [1, repeatRequest],
    [1, delayRequest],
  ];

  return {
    sendRequest(config) {
      const handleRequest = hasFaults ? random.pickWeighted(weightedHandlers) : deliverRequest;
      return handleRequest(config);
    },
    async deliverDelayedRequests() {
      for (const config of delayedRequests.splice(0)) {
        await deliverWithoutResponse(config);
      }
    },
    stopFaults() {
      hasFaults = false;
    },
  };
}
