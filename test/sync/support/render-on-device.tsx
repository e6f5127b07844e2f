import { ServicesContext } from '@ebbwise/mobile/src/store';
import { renderAsync } from '@testing-library/react-native';
import { Provider } from 'react-redux';

export function renderOnDevice(device, element) {
  return renderAsync(
    <ServicesContext value={device.services}>
      <Provider store={device.store}>{element}</Provider>
    </ServicesContext>,
  );
}
