from quorate.cli import main

main()
