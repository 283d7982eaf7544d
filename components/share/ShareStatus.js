const ShareStatus = () => null;

export default ShareStatus;
