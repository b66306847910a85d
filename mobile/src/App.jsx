import { Navigation } from './navigation/Navigation';
import { Providers } from './Providers';

export function App() {
  return (
    <Providers>
      <Navigation stage="app" />
    </Providers>
  );
}
