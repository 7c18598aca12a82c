import ListItem from '../common/ListItem';

const RULES = [
  {
    icon: 'hand-heart-outline',
    title: 'Be respectful',
    subtitle: 'No harassment, threats or hate.',
  },
  {
    icon: 'shield-check-outline',
    title: 'Keep it safe',
    subtitle:
      'No sexual content, graphic violence or anything illegal or harmful to children.',
  },
  {
    icon: 'check-decagram-outline',
    title: 'Be honest',
    subtitle: 'No spam, scams, impersonation or false alarms.',
  },
  {
    icon: 'lock-outline',
    title: 'Protect privacy',
    subtitle: 'Ask before you share someone’s details.',
  },
];

const CommunityRuleList = () =>
  RULES.map(rule => <ListItem key={rule.title} {...rule} />);

export default CommunityRuleList;
