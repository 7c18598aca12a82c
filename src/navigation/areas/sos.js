import SosButton from '../../components/sos/SosButton';

export default {dockItems: [SosButton]};
