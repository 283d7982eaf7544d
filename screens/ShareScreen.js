const ShareScreen = () => null;

export default ShareScreen;
