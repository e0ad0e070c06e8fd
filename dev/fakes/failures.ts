import type { Files } from '../../src/services/files';
import { type Repository, UnsupportedSchemaError } from '../../src/storage/repository';
import { SCHEMA_VERSION } from '../../src/storage/sqlite/migrations';
import type { Scenario } from '../scenario';

/** Returns a wrapper that makes a method reject for as long as `shouldFail` returns true. */
function createFailureGuard(shouldFail: () => boolean) {
  return function guardMethod<Parameters extends unknown[], Result>(
    method: (...parameters: Parameters) => Promise<Result>,
  ) {
    return async (...parameters: Parameters) => {
      if (shouldFail()) throw new Error(`The scenario makes ${method.name} fail`);
      return method(...parameters);
    };
  };
}

export function createFailingRepository(repository: Repository, scenario: Scenario): Repository {
  const guardRead = createFailureGuard(() => scenario.database === 'unreadable');
  const guardWrite = createFailureGuard(() => scenario.database === 'writesFail');
  return {
    async open() {
      if (scenario.database === 'newerVersion') {
        throw new UnsupportedSchemaError(SCHEMA_VERSION + 1, SCHEMA_VERSION);
      }
      await repository.open();
    },
    readAll: guardRead(repository.readAll),
    updateSettings: guardWrite(repository.updateSettings),
    insertSavedPlan: guardWrite(repository.insertSavedPlan),
    updateSavedPlan: guardWrite(repository.updateSavedPlan),
    deleteSavedPlan: guardWrite(repository.deleteSavedPlan),
    insertTrackedSip: guardWrite(repository.insertTrackedSip),
    updateTrackedSip: guardWrite(repository.updateTrackedSip),
    deleteTrackedSip: guardWrite(repository.deleteTrackedSip),
    insertChatMessages: guardWrite(repository.insertChatMessages),
    deleteChatMessages: guardWrite(repository.deleteChatMessages),
    insertSeenMilestones: guardWrite(repository.insertSeenMilestones),
    deleteSeenMilestones: guardWrite(repository.deleteSeenMilestones),
    mergeBackup: guardWrite(repository.mergeBackup),
    deleteAllData: guardWrite(repository.deleteAllData),
    async deleteDatabase() {
      await repository.deleteDatabase();
      scenario.database = 'ok';
    },
  };
}

export function createFailingFiles(files: Files, scenario: Scenario): Files {
  const guardShare = createFailureGuard(() => scenario.files === 'shareFails');
  return {
    ...files,
    captureImage: createFailureGuard(() => scenario.files === 'captureFails')(files.captureImage),
    pickTextFile: createFailureGuard(() => scenario.files === 'pickFails')(files.pickTextFile),
    shareImage: guardShare(files.shareImage),
    shareText: guardShare(files.shareText),
  };
}
