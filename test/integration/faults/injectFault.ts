import { DiskFullError } from '../../../src/domain/errors';
import type { PlatformAdapters } from '../../../src/platform/PlatformAdapters';

/**
 * - `diskFull`: the call fails, SQLite rolls back by itself, and every later call that needs space fails.
 * - `ioError`: only this call fails.
 * - `ioErrorAfterEffect`: the call takes effect and then reports an error, as after a failed fsync.
 * - `processExit`: this call and every later one fail, so no cleanup code has any effect.
 */
const FAULT_KINDS = ['diskFull', 'ioError', 'ioErrorAfterEffect', 'processExit'] as const;

type Fault = { kind: (typeof FAULT_KINDS)[number]; callIndex: number };

const ALLOCATING_CALL =
  /^(writeFile|importFile|openWriter|writeChunk|execute\w+ (COMMIT|VACUUM|PRAGMA wal_checkpoint))/;

/** The index of the destination path among the arguments of each method that can replace a file. */
const DESTINATION_INDEXES = { writeFile: 0, importFile: 1, moveFile: 1 };

/** The last two kinds are omitted where they equal `ioError`: a query has no effect, and a write is rolled back. */
export function listFaultKinds(call: string) {
  const isQueryOrWrite = /^execute\w+ \s*(SELECT|WITH|INSERT|UPDATE|DELETE|CREATE|ALTER|DROP)\b/i.test(call);
  return isQueryOrWrite ? FAULT_KINDS.slice(0, 2) : FAULT_KINDS;
}

/** Wraps the storage adapters so that their call at `fault.callIndex` fails. `calls` lists every call made. */
export function injectFault<Adapters extends PlatformAdapters>(adapters: Adapters, fault: Fault | null) {
  const calls: string[] = [];
  let isEnabled = false;

  function shouldFail(call: string, callIndex: number) {
    if (!fault || callIndex < fault.callIndex) return false;
    if (callIndex === fault.callIndex || fault.kind === 'processExit') return true;
    return fault.kind === 'diskFull' && ALLOCATING_CALL.test(call);
  }

  async function failCall(target, methodName: string, parameters): Promise<never> {
    if (fault?.kind === 'processExit' && calls.length > fault.callIndex + 1) throw new Error('The process has exited');
    if (fault?.kind === 'ioErrorAfterEffect') await target[methodName](...parameters);
    // expo-file-system deletes an existing destination before it renames.
    else if (methodName in DESTINATION_INDEXES) await target.deleteFile(parameters[DESTINATION_INDEXES[methodName]]);
    if (fault?.kind !== 'diskFull') throw new Error('disk I/O error');
    if (!methodName.startsWith('execute')) throw new DiskFullError(methodName);
    await target.executeScript('ROLLBACK').catch(() => undefined);
    throw new Error('database or disk is full');
  }

  function interceptCalls<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get(_, methodName: string) {
        const member = target[methodName];
        if (typeof member !== 'function') return member;
        if (methodName === 'addExternalFile') return member.bind(target);
        return async (...parameters) => {
          const call = `${methodName} ${typeof parameters[0] === 'string' ? parameters[0] : ''}`;
          if (isEnabled && shouldFail(call, calls.push(call) - 1)) return failCall(target, methodName, parameters);
          const result = await target[methodName](...parameters);
          return methodName.startsWith('open') ? interceptCalls(result) : result;
        };
      },
    });
  }

  return {
    calls,
    setEnabled: (value: boolean) => void (isEnabled = value),
    adapters: {
      ...adapters,
      fileStore: interceptCalls(adapters.fileStore),
      secretStore: interceptCalls(adapters.secretStore),
      sqlDriver: interceptCalls(adapters.sqlDriver),
    },
  };
}
