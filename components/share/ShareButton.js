const ShareButton = () => null;

export default ShareButton;
