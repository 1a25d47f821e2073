import { runInContext } from 'node:vm';
import { TestEnvironment } from 'jest-environment-node';

const BUILT_INS = 'Array, ArrayBuffer, BigInt, DataView, JSON, Map, Math, Number, Object, Set, Uint8Array, Uint32Array';

/**
 * Jest's Node environment, but faster. In its sandbox every read of a global calls out to Node, and ciphers and schemas
 * make millions of them. A constant of the same name is read directly.
 */
export default class CoreEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    runInContext(`const { ${BUILT_INS} } = globalThis;`, this.getVmContext());
  }
}
