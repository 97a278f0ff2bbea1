import { clipboardModule } from './support/nativeModules.js';
import { clipboard } from '../../mobile/src/services/native/clipboard.js';

test('copies text to the system clipboard', async () => {
    await clipboard.copyText('K7QM2XWD');
    expect(clipboardModule.setString).toHaveBeenCalledWith('K7QM2XWD');
});
