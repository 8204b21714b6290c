import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';

import { createDevelopmentServices } from './services/createDevelopmentServices';
import { TestLoginPicker } from './TestLoginPicker';

const services = createDevelopmentServices();

function DevelopmentApp(): ReactNode {
  return (
    <App services={services}>
      <TestLoginPicker />
    </App>
  );
}

registerRootComponent(DevelopmentApp);
