import { StyleSheet } from 'react-native';
import Screen from '../../components/Screen.js';
import StepHeader from '../../components/StepHeader.js';

/** A sign-in or set-up screen: a StepHeader made from `header`, above a form with a wide gutter. */
const StepScreen = ({ header, children, ...screenProps }) => (
    <Screen contentStyle={styles.content} {...screenProps}>
        <StepHeader {...header} />
        {children}
    </Screen>
);

const styles = StyleSheet.create({ content: { padding: 24 } });

export default StepScreen;
