import axios from 'axios';

/** Inlined by babel.config.js when the app is bundled. */
declare const __SERVER_URL__: string;

export const backend = axios.create({ baseURL: __SERVER_URL__ });
