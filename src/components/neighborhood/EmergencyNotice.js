import Banner from '../common/Banner';

const EmergencyNotice = () => (
  <Banner message="Posts come from neighbors and are not official emergency information." />
);

export default EmergencyNotice;
