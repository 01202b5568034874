import { createAddClosure } from './addClosure.js';
import { createBlockSlots } from './blockSlots.js';
import { createRemoveClosure } from './removeClosure.js';
import { createSaveComplex } from './saveComplex.js';
import { createSavePitch } from './savePitch.js';
import { createSaveSlotTemplate } from './saveSlotTemplate.js';
import { createUnblockSlots } from './unblockSlots.js';

export function createManagerFunctions(dependencies) {
  return {
    saveComplex: createSaveComplex(dependencies),
    savePitch: createSavePitch(dependencies),
    saveSlotTemplate: createSaveSlotTemplate(dependencies),
    addClosure: createAddClosure(dependencies),
    removeClosure: createRemoveClosure(dependencies),
    blockSlots: createBlockSlots(dependencies),
    unblockSlots: createUnblockSlots(dependencies),
  };
}
