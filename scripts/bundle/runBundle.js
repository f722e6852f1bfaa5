import vm from 'node:vm';

// Removes what Node has and Hermes lacks, so that code that depends on it fails here too.
const REMOVE_BUILT_INS = `
  for (const name of ['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry', 'Iterator']) delete globalThis[name];
  for (const name of ['PluralRules', 'Segmenter', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Locale']) delete Intl[name];
  delete Array.prototype.toSorted;
  delete Array.fromAsync;
  delete Object.groupBy;
  delete Map.groupBy;
`;

/** Returns a stand-in for any native object: each member that `members` lacks, and each result, is another stand-in. */
function createNativeStub(members = {}) {
  return new Proxy(function NativeStub() {}, {
    get(target, name) {
      if (name in members) return members[name];
      if (name in target || name === 'then' || typeof name === 'symbol') return target[name];
      return createNativeStub();
    },
    apply: () => createNativeStub(),
    construct: () => createNativeStub(),
  });
}

function createPhoneGlobals(appConfig) {
  const screen = { width: 390, height: 844, scale: 3, fontScale: 1 };
  const createModule = (constants) => createNativeStub({ getConstants: () => constants });
  return {
    RN$Bridgeless: true,
    RN$registerCallableModule: createNativeStub(),
    RN$handleException(error) {
      throw error;
    },
    HermesInternal: { hasPromise: () => true },
    TextEncoder,
    setTimeout,
    clearTimeout,
    nativeFabricUIManager: createNativeStub(),
    __workletsModuleProxy: createNativeStub(),
    __reanimatedModuleProxy: createNativeStub(),
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    nativeModuleProxy: createNativeStub({
      DeviceInfo: createModule({ Dimensions: { window: screen, screen } }),
      SourceCode: createModule({ scriptURL: 'file:///index.bundle' }),
      EXDevLauncher: null,
    }),
    expo: createNativeStub({
      modules: createNativeStub({
        ExponentConstants: { executionEnvironment: 'bare', manifest: appConfig },
        ExpoGo: null,
        ExpoUpdates: null,
      }),
    }),
  };
}

/**
 * Runs the entry of an exported bundle on stubbed native modules, as a headless start does: it renders nothing.
 *
 * @param sources The `sources` of its source map: those of the polyfills, then one for each module, in order.
 * @returns The `startupSources` that the entry evaluated, and `requireSource`, which returns a module's exports.
 */
export function runBundle({ code, sources, appConfig }) {
  const modules = [];
  const context = vm.createContext(createPhoneGlobals(appConfig));

  // Metro's runtime assigns `__d`, and the bundle then calls it once for each module.
  let defineModule;
  function defineTrackedModule(factory, id, dependencyIds) {
    const module = { id, isEvaluated: false };
    modules.push(module);
    function runFactory(...factoryArguments) {
      module.isEvaluated = true;
      factory(...factoryArguments);
    }
    defineModule(runFactory, id, dependencyIds);
  }
  Object.defineProperty(context, '__d', {
    get: () => defineTrackedModule,
    set(value) {
      defineModule = value;
    },
  });

  vm.runInContext(REMOVE_BUILT_INS, context);
  vm.runInContext(code, context, { displayErrors: false });

  const moduleSources = sources.slice(-modules.length);
  return {
    startupSources: moduleSources.filter((_source, index) => modules[index].isEvaluated),
    requireSource: (source) => context.__r(modules[moduleSources.indexOf(source)].id),
  };
}
