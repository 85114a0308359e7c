import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { mount } from '../mount';
import { Workbench } from './Workbench';
import './workbench.css';

mount(
  <QueryClientProvider client={new QueryClient()}>
    <Workbench />
  </QueryClientProvider>,
);
