import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

export function mount(page: ReactNode) {
  createRoot(document.body.appendChild(document.createElement('main'))).render(page);
}
