const AccountNotices = () => null;

export default AccountNotices;
