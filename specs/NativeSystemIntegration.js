/**
 * React Native's codegen reads the Flow types of this file. Snapshots and
 * commands cross as JSON text; test/native/fixtures/contract.json shows both.
 *
 * @flow
 */
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  +publishSnapshot: (snapshotJson: string) => Promise<void>;
  +getPendingCommands: () => Promise<string>;
  +acknowledgeCommand: (
    commandId: string,
    isApplied: boolean,
    message: string,
  ) => Promise<void>;
  +getLaunchUrl: () => Promise<string | null>;
  +onCommandEnqueued: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  'NativeSystemIntegration',
);
