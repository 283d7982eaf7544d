import * as v from 'valibot';

export const systemStateSchema = v.object({});

export const systemReducer = (state = {}) => state;
