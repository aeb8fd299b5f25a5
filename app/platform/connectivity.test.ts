import { createConnectivitySubscriber } from './connectivity';

const createNetInfoStub = () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
});

test("disables NetInfo's third-party reachability check", () => {
  const netInfo = createNetInfoStub();
  createConnectivitySubscriber(netInfo);
  const [{ reachabilityShouldRun }] = netInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test('reports only changes between connected and disconnected', () => {
  const netInfo = createNetInfoStub();
  const listener = jest.fn();
  createConnectivitySubscriber(netInfo)(listener);
  const [emitState] = netInfo.addEventListener.mock.lastCall;
  for (const isConnected of [true, true, false, false, true]) {
    emitState({ isConnected });
  }
  expect(listener).toHaveBeenCalledTimes(2);
});
