import sortBy from 'lodash/sortBy';
import * as v from 'valibot';
import { idSchema, timestampSchema } from './schemas';

/** A request from Siri, a shortcut or a watch. targetId is a program id or a session id. */
const commandSchema = v.object({
  id: idSchema,
  type: v.picklist(['startProgram', 'confirmSession']),
  targetId: idSchema,
  issuedAtMs: timestampSchema,
  expiresAtMs: timestampSchema,
});

export const isValidCommand = command => v.is(commandSchema, command);

export const isExpired = ({ expiresAtMs }, nowMs) => nowMs > expiresAtMs;

/** Returns the instant that the command takes effect. A watch's clock can be ahead of nowMs. */
export const getEffectiveTime = ({ issuedAtMs }, nowMs) =>
  Math.min(issuedAtMs, nowMs);

/** The native queues and the watch transports do not preserve order. */
export const sortCommands = commands => sortBy(commands, ['issuedAtMs', 'id']);
