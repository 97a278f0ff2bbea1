import { QueryClientProvider } from '@tanstack/react-query';
import { Provider as StoreProvider } from 'react-redux';
import { MemberRuntimeContext } from '../src/context/RuntimeContext.js';
import MemberStack from './MemberStack.js';

const MemberRoot = ({ member }) => (
    <MemberRuntimeContext value={member}>
        <StoreProvider store={member.store}>
            <QueryClientProvider client={member.queryClient}>
                <MemberStack />
            </QueryClientProvider>
        </StoreProvider>
    </MemberRuntimeContext>
);

export default MemberRoot;
