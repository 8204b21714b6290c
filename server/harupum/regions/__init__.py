"""Korean provinces and cities: codes, names, centre points and name resolution."""
