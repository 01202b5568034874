import { createFakeClock } from '../../../dev/fakes/createFakeClock.js';
import { createFakePushGateway } from '../../../dev/fakes/createFakePushGateway.js';
import { createFunctions } from '../../../functions/src/createFunctions.js';
import * as deployedFunctions from '../../../functions/src/index.js';

it('exports exactly the functions that createFunctions returns', () => {
  const functions = createFunctions({
    pushGateway: createFakePushGateway(),
    clock: createFakeClock(),
  });
  expect(Object.keys(deployedFunctions).sort()).toEqual(Object.keys(functions).sort());
});
