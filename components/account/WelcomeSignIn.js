const WelcomeSignIn = () => null;

export default WelcomeSignIn;
