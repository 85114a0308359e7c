import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their own browser versions under these endings.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  logLevel: 'warn',
  envPrefix: ['ASSISTANT_URL', 'SPEECH_URL'],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { entries: '*.html', rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    chunkSizeWarningLimit: 5000,
    rolldownOptions: { moduleTypes, input: `${import.meta.dirname}/phone.html` },
  },
  server: {
    proxy: {
      '/api/': { target: process.env.PREVIEW_API_URL, rewrite: path => path.replace('/api', '') },
    },
  },
}));
