import { isFarBeyondTarget } from '../../../../common/rules/water.js';
import Notice from '../../../components/Notice.js';

// It never says to stop: a thirsty child on a hot day should drink.
const ExcessNotice = ({ waterDay }) =>
    isFarBeyondTarget(waterDay) && (
        <Notice
            title="More isn't better"
            message="That's well past your target, so just drink when you're thirsty. If you feel unwell, or thirsty all the time, tell an adult you trust."
        />
    );

export default ExcessNotice;
